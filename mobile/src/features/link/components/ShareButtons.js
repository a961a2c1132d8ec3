import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Row } from '../../../components/Stack.js';
import { useLinkSharing } from '../hooks/useLinkSharing.js';

/** `children` are further quiet buttons, beside "Copy link". */
export function ShareButtons({ link, tournament, team, children }) {
  const { t } = useTranslation();
  const { shareLink, copyLink } = useLinkSharing({ link, tournament, team });
  return (
    <>
      <Button icon="share-variant" label={t('link.share.share')} onPress={shareLink} />
      <Row justify="space-evenly" isWrapped>
        <Button variant="text" icon="content-copy" label={t('link.share.copy')} onPress={copyLink} />
        {children}
      </Row>
    </>
  );
}
