import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomBar } from '../../../components/BottomBar';
import { LocalPager } from '../LocalPager';
import { NextSongRow } from '../NextSongRow';
import { StageButton } from '../StageButton';

export function FollowerControls({ view, hasKey }) {
  const { t } = useTranslation();
  return (
    <BottomBar style={styles.bar}>
      {view.shownEntry ? (
        <NextSongRow view={view} isStacked hasKey={hasKey} style={styles.text} />
      ) : (
        <AppText color="textSecondary" numberOfLines={2} style={styles.text}>
          {t('live.ledBy', { name: view.leaderName })}
        </AppText>
      )}
      <LocalPager view={view} />
      <StageButton isPrimary />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'flex-end' },
  text: { flex: 1 },
});
