import { AxeBuilder } from '@axe-core/playwright';

/** Returns axe's serious and critical findings on `page`, one string per element. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
