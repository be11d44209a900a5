import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useLiveStore } from '../../contexts/StoresContext';

/** Two buttons that move through the setlist on this device only. */
export function LocalPager({ view, size }) {
  const { t } = useTranslation();
  const setLocalItem = useLiveStore((state) => state.setLocalItem);
  const getButtonProps = (entry) => ({
    variant: 'secondary',
    isIconOnly: true,
    size,
    disabled: !entry,
    onPress: () => setLocalItem(entry.id),
  });
  return (
    <>
      <Button
        icon="chevron-back"
        label={t('live.local.previous')}
        {...getButtonProps(view.previousEntry)}
      />
      <Button
        icon="chevron-forward"
        label={t('live.local.next')}
        {...getButtonProps(view.nextEntry)}
      />
    </>
  );
}
