import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_BAND_NAME_LENGTH } from '../../../../functions/shared/limits';
import { Banner } from '../../../components/Banner';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { StackHeader } from '../../../components/StackHeader';
import { SPACING } from '../../../constants/theme';
import { useBandStore, useConnectionStore } from '../../../contexts/StoresContext';
import { sortMembers } from '../../../domain/band/members';
import { useMembership } from '../../../hooks/useMembership';
import { useOverlays } from '../../../hooks/useOverlays';
import { ActionRow } from '../ActionRow';
import { BandGate } from '../BandGate';
import { ColumnLayout } from '../ColumnLayout';
import { OfflineNotice } from '../OfflineNotice';
import { InviteSection } from './InviteSection';
import { MemberRow } from './MemberRow';
import { useConfirmedBandCall } from './useConfirmedBandCall';

export function MembersScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useMembership();
  const bandName = useBandStore((state) => state.band?.name);
  return (
    <Screen>
      <StackHeader title={t('settings.members.title')} subtitle={bandName} />
      <BandGate>
        {isAdmin ? (
          <>
            <OfflineNotice message={t('settings.members.offline')} style={styles.offlineNotice} />
            <ColumnLayout
              firstColumn={<InviteSection />}
              secondColumn={
                <>
                  <MemberSection />
                  <ManagementSection bandName={bandName} />
                </>
              }
            />
          </>
        ) : (
          <ScrollContent>
            <MemberSection />
            <Banner
              tone="neutral"
              icon="person-add-outline"
              message={t('settings.members.askAdmin')}
              style={styles.hint}
            />
          </ScrollContent>
        )}
      </BandGate>
    </Screen>
  );
}

function MemberSection() {
  const { t, i18n } = useTranslation();
  const members = useBandStore((state) => state.members);
  return (
    <>
      <SectionHeader title={t('settings.members.count', { count: members.length })} />
      <RowGroup>
        {sortMembers(members, i18n.language).map((member) => (
          <MemberRow key={member.userId} member={member} />
        ))}
      </RowGroup>
    </>
  );
}

function ManagementSection({ bandName }) {
  const { t } = useTranslation();
  const { requestText } = useOverlays();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const callBandFunction = useBandStore((state) => state.callBandFunction);
  const [confirmAndCall, isReplacing] = useConfirmedBandCall();

  function renameBand() {
    requestText({
      title: t('auth.bandSetup.name'),
      initialText: bandName,
      maxLength: MAX_BAND_NAME_LENGTH,
      isRequired: true,
      autoCapitalize: 'words',
      onSubmit: (name) => callBandFunction('renameBand', { name }),
    });
  }

  function replaceInviteCode() {
    confirmAndCall({
      functionName: 'replaceInviteCode',
      title: t('settings.invite.replaceTitle'),
      message: t('settings.invite.replaceMessage'),
      confirmLabel: t('settings.invite.replaceConfirm'),
      successMessage: t('settings.invite.replaced'),
    });
  }

  return (
    <>
      <SectionHeader title={t('settings.members.manage')} />
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title={t('settings.members.renameBand')}
          disabled={!isOnline}
          onPress={renameBand}
        />
        <ActionRow
          icon="refresh-outline"
          title={t('settings.invite.replace')}
          disabled={!isOnline}
          isPending={isReplacing}
          onPress={replaceInviteCode}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  offlineNotice: { marginHorizontal: SPACING.lg },
  hint: { marginTop: SPACING.lg },
});
