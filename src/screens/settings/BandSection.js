import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useBandStore } from '../../contexts/StoresContext';
import { useMembership } from '../../hooks/useMembership';

export function BandSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useMembership();
  const memberCount = useBandStore((state) => state.members.length);
  const tipCurrency = useBandStore((state) => state.band?.tipSettings?.currency);
  const isOnlyMember = memberCount === 1;

  return (
    <>
      <SectionHeader title={t('settings.band.title')} />
      <RowGroup>
        <ListRow
          hasChevron
          icon={isOnlyMember ? 'person-add-outline' : 'people-outline'}
          title={t('settings.members.title')}
          subtitle={isOnlyMember && t('settings.band.invitePrompt')}
          subtitleColor="accent"
          isHighlighted={isOnlyMember}
          value={memberCount > 1 && String(memberCount)}
          onPress={() => navigation.navigate('Members')}
        />
        {isAdmin && (
          <ListRow
            hasChevron
            icon="heart-outline"
            title={t('settings.tips.title')}
            value={tipCurrency ?? t('settings.band.noTipSettings')}
            onPress={() => navigation.navigate('TipSettings')}
          />
        )}
      </RowGroup>
    </>
  );
}
