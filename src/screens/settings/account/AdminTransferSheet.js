import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetActions } from '../../../components/overlays/SheetActions';
import { RowGroup } from '../../../components/RowGroup';
import { useBandStore } from '../../../contexts/StoresContext';
import { sortMembers } from '../../../domain/band/members';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import { Avatar } from '../Avatar';

const successorSchema = z.object({ userId: z.string() });

/** Lets the last admin promote another member, and closes with true once the server has done so. */
export function AdminTransferSheet({ closeSheet }) {
  const { t, i18n } = useTranslation();
  const { userId } = useMembership();
  const members = useBandStore((state) => state.members);
  const callBandFunction = useBandStore((state) => state.callBandFunction);
  const form = useForm({
    initialValues: { userId: null },
    schema: successorSchema,
    onSubmit: async (input) => {
      await callBandFunction('promoteMember', input);
      closeSheet(true);
    },
  });
  const otherMembers = members.filter((member) => member.userId !== userId);

  return (
    <Sheet
      title={t('settings.adminTransfer.title')}
      subtitle={t('settings.adminTransfer.message')}
      footer={
        <>
          {form.submitError && <Banner tone="error" message={form.submitError} />}
          <SheetActions
            submitLabel={t('settings.members.promote')}
            isSubmitting={form.isSubmitting}
            isSubmitDisabled={form.values.userId === null}
            onSubmit={form.submitForm}
            onCancel={closeSheet}
          />
        </>
      }
    >
      <RowGroup role="radiogroup" aria-label={t('settings.members.title')}>
        {sortMembers(otherMembers, i18n.language).map((member) => (
          <SuccessorRow
            key={member.userId}
            member={member}
            isSelected={member.userId === form.values.userId}
            onPress={() => form.setValue('userId', member.userId)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function SuccessorRow({ member, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={member.displayName}
      subtitle={t(`common.roles.${member.instrument}`)}
      isHighlighted={isSelected}
      leading={<Avatar displayName={member.displayName} />}
      trailing={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'accent' : 'textTertiary'}
        />
      }
      onPress={onPress}
    />
  );
}
