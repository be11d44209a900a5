import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

/**
 * A card with the first of `items` and a button that shows more, so that a flood neither slows
 * the screen nor pushes the sections below out of reach. Each of `items` has an `id`.
 */
export function PagedRowGroup({ items, renderRow }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <RowGroup>
      {items.slice(0, rowCount).map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          size="small"
          label={t('guests.showMore', { hiddenCount })}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowGroup>
  );
}
