import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { RolePicker } from '../../components/RolePicker';
import { RowGroup } from '../../components/RowGroup';
import { usePreferencesStore } from '../../contexts/StoresContext';

const LAYOUT_ICONS = {
  overview: 'list-outline',
  floorCopy: 'text-outline',
  chartPack: 'documents-outline',
};

/** Closes with the chosen `{ layout, role }`. Only a chart pack uses `role`. */
export function PrintLayoutSheet({ title, submitLabel, submitIcon, closeSheet }) {
  const { t } = useTranslation();
  const defaultRole = usePreferencesStore((state) => state.profile.defaultRole);
  const [layout, setLayout] = useState('overview');
  const [role, setRole] = useState(defaultRole);

  return (
    <Sheet
      title={title}
      footer={
        <Button
          icon={submitIcon}
          label={submitLabel}
          onPress={() => closeSheet({ layout, role })}
        />
      }
    >
      <RowGroup role="radiogroup" aria-label={title}>
        {Object.entries(LAYOUT_ICONS).map(([option, icon]) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === layout}
            icon={icon}
            title={t(`setlists.print.layouts.${option}`)}
            subtitle={t(`setlists.print.descriptions.${option}`)}
            isHighlighted={option === layout}
            trailing={option === layout && <Icon name="checkmark" color="accent" />}
            onPress={() => setLayout(option)}
          />
        ))}
      </RowGroup>
      {layout === 'chartPack' && <RolePicker value={role} onChange={setRole} />}
    </Sheet>
  );
}
