import { useTranslation } from 'react-i18next';
import locationOffArtwork from '../../../assets/artwork/location-off.svg';
import locationArtwork from '../../../assets/artwork/location.svg';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Footer } from '../../../components/Footer.js';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { PasteLinkButton } from '../../../components/PasteLinkButton.js';

const ACTION_ICONS = {
  requestable: 'crosshairs-gps',
  denied: 'cog-outline',
  off: 'crosshairs-gps',
  unavailable: 'refresh',
};

/** Why Discover has no position, and the step that gets one. `devicePosition` is the result of `useDevicePosition`. */
export function LocationPrompt({ devicePosition }) {
  const { t } = useTranslation();
  const { status, isLocating, refetch, requestPosition, openSettings } = devicePosition;
  return (
    <>
      <PageScroll onRefresh={refetch}>
        <EmptyState
          artwork={status === 'requestable' ? locationArtwork : locationOffArtwork}
          title={t(`discover.location.${status}.title`)}
          message={t(`discover.location.${status}.message`)}
        >
          <Card variant="inset">
            <ListRow
              leading={<Icon name="shield-check-outline" size={26} color="success" />}
              title={t('discover.location.privacyTitle')}
              caption={t('discover.location.privacyMessage')}
            />
          </Card>
        </EmptyState>
      </PageScroll>
      <Footer>
        <Button
          icon={ACTION_ICONS[status]}
          label={t(`discover.location.${status}.action`)}
          isLoading={isLocating}
          onPress={status === 'denied' ? openSettings : requestPosition}
        />
        <PasteLinkButton />
      </Footer>
    </>
  );
}
