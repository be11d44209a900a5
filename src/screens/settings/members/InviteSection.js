import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { useBandStore } from '../../../contexts/StoresContext';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOverlays } from '../../../hooks/useOverlays';

export function InviteSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard, sharing } = useServices();
  const { showToast } = useOverlays();
  const { name: bandName, inviteCode } = useBandStore((state) => state.band);
  const isOnlyMember = useBandStore((state) => state.members.length === 1);

  const [shareInvite] = useAsyncAction(() =>
    sharing.shareText(t('settings.invite.shareText', { bandName, inviteCode })),
  );
  const [copyCode] = useAsyncAction(async () => {
    await clipboard.writeText(inviteCode);
    showToast({ message: t('settings.invite.copied') });
  });

  return (
    <>
      <SectionHeader title={t('auth.bandSetup.code')} />
      <Card style={styles.card}>
        {isOnlyMember && (
          <AppText variant="heading" isCentered>
            {t('settings.invite.onlyMemberTitle')}
          </AppText>
        )}
        <InviteCode inviteCode={inviteCode} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.invite.hint')}
        </AppText>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon="copy-outline"
            label={t('settings.invite.copy')}
            style={styles.action}
            onPress={() => copyCode()}
          />
          <Button
            icon="share-outline"
            label={t('common.share')}
            style={styles.action}
            onPress={() => shareInvite()}
          />
        </View>
      </Card>
    </>
  );
}

function InviteCode({ inviteCode }) {
  const styles = useStyles();
  const characters = [...inviteCode];
  return (
    // The spaces make a screen reader spell the code instead of pronouncing it.
    <View accessible role="img" aria-label={characters.join(' ')} style={styles.code}>
      {characters.map((character, index) => (
        <View key={index} style={styles.cell}>
          <AppText variant="title" maxFontSizeMultiplier={1.2}>
            {character}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md },
  code: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 14,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
}));
