import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BREAK_MIN } from '../../../../functions/shared/limits';
import { OptionGrid } from '../../../components/OptionGrid';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { Stepper } from '../../../components/Stepper';
import { formatMinutes } from '../../../lib/formatting';

const DEFAULT_BREAK_MIN = 15;
const PRESET_BREAK_MINS = [5, 10, 15, 20, 30, 60];

/** Closes with a break's length in minutes. */
export function BreakLengthSheet({ initialBreakMin, closeSheet }) {
  const { t } = useTranslation();
  const [breakMin, setBreakMin] = useState(initialBreakMin ?? DEFAULT_BREAK_MIN);
  return (
    <Sheet
      title={t('setlists.edit.breakLength')}
      footer={
        <SheetActions
          submitLabel={t('common.done')}
          onSubmit={() => closeSheet(breakMin)}
          onCancel={closeSheet}
        />
      }
    >
      <Stepper
        label={t('setlists.break')}
        value={breakMin}
        valueText={formatMinutes(breakMin, t)}
        min={1}
        max={MAX_BREAK_MIN}
        decrementLabel={t('setlists.edit.shorter')}
        incrementLabel={t('setlists.edit.longer')}
        onChange={setBreakMin}
      />
      <OptionGrid
        options={PRESET_BREAK_MINS}
        isSelected={(option) => option === breakMin}
        onSelect={setBreakMin}
      />
    </Sheet>
  );
}
