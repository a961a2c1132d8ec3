import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Footer } from '../../../components/Footer.js';
import { Header } from '../../../components/Header.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Screen } from '../../../components/Screen.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useAcceptRulesMutation } from '../../../queries/moderation/useAcceptRulesMutation.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { PolicyContent } from '../components/PolicyContent.js';

const ICONS_BY_TOPIC = {
  respect: 'handshake-outline',
  content: 'camera-outline',
  consent: 'account-child-outline',
  honesty: 'whistle-outline',
  reporting: 'flag-outline',
  enforcement: 'cards-outline',
};

/** Closes the screen when the session's user shows the acceptance, which is what the waiting action checks. */
function AcceptanceFooter({ navigation }) {
  const { t } = useTranslation();
  const hasAccepted = Boolean(useSession().user.rulesAcceptedAt);
  const { mutate, error, isPending, isSuccess } = useAcceptRulesMutation();

  useEffect(() => {
    if (hasAccepted) navigation.goBack();
  }, [hasAccepted, navigation]);

  return (
    <Footer>
      {error && <Banner tone="error" icon="alert-circle-outline" title={getErrorMessage(error)} />}
      <Button label={t('moderation.rules.accept')} isLoading={isPending || isSuccess} onPress={() => mutate({})} />
    </Footer>
  );
}

export function CommunityRulesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isAcceptanceRequired = route.params?.isAcceptanceRequired;
  return (
    <Screen>
      <Header
        title={t('moderation.rules.title')}
        subtitle={isAcceptanceRequired && t('moderation.rules.beforePosting')}
        isModal={isAcceptanceRequired}
      />
      <PageScroll>
        <PolicyContent textKey="moderation.rules" iconsByTopic={ICONS_BY_TOPIC} />
      </PageScroll>
      {isAcceptanceRequired && <AcceptanceFooter navigation={navigation} />}
    </Screen>
  );
}
