import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListSkeleton } from '../../../components/Skeleton.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useTheme } from '../../../theme/ThemeContext.js';
import { useMapHeight } from './NearbyMap.js';

export function LocatingSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useMapHeight();
  return (
    <>
      <Column gap="md" align="center" justify="center" role="status" style={{ height, backgroundColor: colors.inset }}>
        <ActivityIndicator size="large" color={colors.accentOutline} aria-hidden />
        <Text variant="label" color="textSecondary">
          {t('discover.location.locating')}
        </Text>
      </Column>
      <ListSkeleton rowCount={3} />
    </>
  );
}
