import { useTranslation } from 'react-i18next';
import { RootHeader } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { Screen } from '../../../components/Screen.js';
import { useDevicePosition } from '../../../queries/discover/useDevicePosition.js';
import { useRequireRegistration } from '../../../queries/session/useRequireRegistration.js';
import { LocatingSkeleton } from '../components/LocatingSkeleton.js';
import { LocationPrompt } from '../components/LocationPrompt.js';
import { NearbyTournaments } from '../components/NearbyTournaments.js';

export function DiscoverScreen({ navigation, headerActions }) {
  const { t } = useTranslation();
  const devicePosition = useDevicePosition();
  const requireRegistration = useRequireRegistration();

  function renderContent() {
    if (devicePosition.status === 'locating') return <LocatingSkeleton />;
    if (devicePosition.status !== 'located') return <LocationPrompt devicePosition={devicePosition} />;
    return (
      <NearbyTournaments
        position={devicePosition.position}
        onRefreshPosition={devicePosition.refetch}
        onOpen={(tournamentId) => navigation.navigate('Tournament', { tournamentId })}
        onCreate={() => requireRegistration(() => navigation.navigate('CreateTournament'))}
      />
    );
  }

  return (
    <Screen>
      <RootHeader
        title={t('tabs.discover')}
        actions={
          <>
            {headerActions}
            <IconButton
              icon="link-variant"
              label={t('link.paste.open')}
              onPress={() => navigation.navigate('PasteLink')}
            />
          </>
        }
      />
      {renderContent()}
    </Screen>
  );
}
