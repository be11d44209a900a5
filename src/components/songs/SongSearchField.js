import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

export function SongSearchField({ value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      label={t('common.searchSongs')}
      placeholder={t('common.searchSongs')}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            iconSize={18}
            color="textTertiary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
