import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useConnectionStore } from '../../../contexts/StoresContext';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useMembership } from '../../../hooks/useMembership';
import { useOverlays } from '../../../hooks/useOverlays';
import { joinDetails } from '../../../lib/formatting';
import { ActionRow } from '../ActionRow';
import { Avatar } from '../Avatar';
import { useConfirmedBandCall } from './useConfirmedBandCall';

/** A member's name and instrument. For an admin, another member's row opens a menu of actions. */
export function MemberRow({ member }) {
  const { t } = useTranslation();
  const { userId, isAdmin } = useMembership();
  const [openMemberMenu, isPending] = useMemberMenu(member);
  const isSelf = member.userId === userId;
  const hasMenu = isAdmin && !isSelf;
  return (
    <ActionRow
      title={member.displayName}
      subtitle={joinDetails([
        t(`common.roles.${member.instrument}`),
        isSelf && t('settings.members.you'),
      ])}
      leading={<Avatar displayName={member.displayName} />}
      trailing={
        <>
          {member.role === 'admin' && <AdminBadge />}
          {hasMenu && <Icon name="ellipsis-horizontal" size={20} color="textTertiary" />}
        </>
      }
      isPending={isPending}
      onPress={hasMenu ? openMemberMenu : undefined}
    />
  );
}

function useMemberMenu({ userId, displayName, role }) {
  const { t } = useTranslation();
  const { openMenu } = useOverlays();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const [confirmAndCall, isPending] = useConfirmedBandCall();

  function promoteMember() {
    confirmAndCall({
      functionName: 'promoteMember',
      input: { userId },
      title: t('settings.members.promoteTitle', { displayName }),
      message: t('settings.members.promoteMessage'),
      confirmLabel: t('settings.members.promote'),
      successMessage: t('settings.members.promoted', { displayName }),
    });
  }

  function removeMember() {
    confirmAndCall({
      functionName: 'removeMember',
      input: { userId },
      title: t('settings.members.removeTitle', { displayName }),
      message: t('settings.members.removeMessage'),
      confirmLabel: t('settings.members.remove'),
      isDestructive: true,
      successMessage: t('settings.members.removed', { displayName }),
    });
  }

  function openMemberMenu() {
    const disabled = !isOnline || isPending;
    openMenu({
      title: displayName,
      subtitle: !isOnline && t('settings.members.offline'),
      items: [
        role !== 'admin' && {
          label: t('settings.members.promote'),
          icon: 'shield-checkmark-outline',
          disabled,
          onPress: promoteMember,
        },
        {
          label: t('settings.members.remove'),
          icon: 'person-remove-outline',
          isDestructive: true,
          disabled,
          onPress: removeMember,
        },
      ],
    });
  }

  return [openMemberMenu, isPending];
}

function AdminBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="captionBold" color="accent">
        {t('settings.members.admin')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentTint,
  },
}));
