import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { MAJOR_KEYS, MINOR_KEYS } from '../domain/chords/keys';
import { Button } from './Button';
import { Label } from './Label';
import { OptionGrid } from './OptionGrid';
import { Sheet } from './overlays/Sheet';

const KEYS_BY_MODE = { major: MAJOR_KEYS, minor: MINOR_KEYS };

/** Closes with a key of one of `modes`, or with null from the optional `clearLabel` button. */
export function KeyPickerSheet({
  title,
  subtitle,
  selectedKey,
  modes = ['major', 'minor'],
  clearLabel,
  closeSheet,
}) {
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
      {modes.map((mode) => (
        <Fragment key={mode}>
          <Label>{t(`common.modes.${mode}`)}</Label>
          <OptionGrid options={KEYS_BY_MODE[mode]} {...gridProps} />
        </Fragment>
      ))}
    </Sheet>
  );
}
