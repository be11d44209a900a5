import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RolePicker } from '../../components/RolePicker';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { usePreferencesStore } from '../../contexts/StoresContext';
import { createStylesHook } from '../../hooks/createStylesHook';

const SPELLINGS = ['auto', 'sharps', 'flats'];
const THEME_NAMES = ['system', 'dark', 'light'];
/** Each language is named in itself, so that it can be found from the other one. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'tr', label: 'Türkçe' },
];

export function ChartSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spelling = usePreferencesStore((state) => state.profile.spelling);
  return (
    <>
      <SectionHeader title={t('settings.charts.title')} />
      <RowGroup>
        <PreferenceRow
          fieldName="defaultRole"
          Control={RolePicker}
          label={t('settings.charts.defaultRole')}
          hint={t('settings.charts.defaultRoleHint')}
        />
        <PreferenceRow
          fieldName="spelling"
          label={t('settings.charts.spelling')}
          hint={t(`settings.charts.spellingHints.${spelling}`)}
          options={SPELLINGS.map((value) => ({
            value,
            label: t(`settings.charts.spellings.${value}`),
          }))}
        />
        <ListRow
          hasChevron
          icon="footsteps-outline"
          title={t('settings.pedal.title')}
          onPress={() => navigation.navigate('PedalTest')}
        />
      </RowGroup>
    </>
  );
}

export function AppearanceSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.appearance.title')} />
      <RowGroup>
        <PreferenceRow
          fieldName="language"
          label={t('settings.appearance.language')}
          options={[
            { value: null, label: t('settings.appearance.deviceLanguage') },
            ...LANGUAGE_OPTIONS,
          ]}
        />
        <PreferenceRow
          fieldName="theme"
          label={t('settings.appearance.theme')}
          options={THEME_NAMES.map((value) => ({
            value,
            label: t(`settings.appearance.themes.${value}`),
          }))}
        />
      </RowGroup>
    </>
  );
}

/** A labelled `Control` that edits the profile's field `fieldName`. */
function PreferenceRow({ fieldName, label, hint, Control = SegmentedControl, ...controlProps }) {
  const styles = useStyles();
  const value = usePreferencesStore((state) => state.profile[fieldName]);
  const updateProfile = usePreferencesStore((state) => state.updateProfile);
  return (
    <View style={styles.row}>
      <AppText variant="rowTitle">{label}</AppText>
      {Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
      <Control
        label={label}
        value={value}
        style={styles.control}
        onChange={(nextValue) => updateProfile({ [fieldName]: nextValue })}
        {...controlProps}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  control: { marginTop: SPACING.sm, backgroundColor: colors.background },
}));
