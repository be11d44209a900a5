import { useTranslation } from 'react-i18next';
import { MAJOR_KEYS, MINOR_KEYS } from '../domain/chords/keys';
import { Button } from './Button';
import { Label } from './Label';
import { OptionGrid } from './OptionGrid';
import { Sheet } from './overlays/Sheet';

/** Closes with the chosen key, or with null from the optional `clearLabel` button. */
export function KeyPickerSheet({ title, subtitle, selectedKey, clearLabel, closeSheet }) {
  const { t } = useTranslation();
  const gridProps = {
    color: 'chordText',
    isSelected: (key) => key === selectedKey,
    onSelect: closeSheet,
  };
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={
        clearLabel && (
          <Button variant="secondary" label={clearLabel} onPress={() => closeSheet(null)} />
        )
      }
    >
      <Label>{t('common.majorKeys')}</Label>
      <OptionGrid options={MAJOR_KEYS} {...gridProps} />
      <Label>{t('common.minorKeys')}</Label>
      <OptionGrid options={MINOR_KEYS} {...gridProps} />
    </Sheet>
  );
}
