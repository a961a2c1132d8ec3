import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Footer } from '../../../components/Footer.js';
import { useToast } from '../../../components/overlay/Toast.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { useShareImageMutation } from '../../../queries/share/shareQueries.js';
import { Poster } from './Poster.js';

/** Shows the image as it will be sent, above the button that shares it. `name` names the file. */
export function PosterPreview({ name, onRefresh, ...posterProps }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const viewRef = useRef(null);
  const shareImage = useShareImageMutation({ onError: () => showErrorToast({ code: 'share-failed' }) });
  return (
    <>
      <PageScroll onRefresh={onRefresh} contentContainerStyle={styles.content}>
        <Card>
          <Poster ref={viewRef} {...posterProps} />
        </Card>
      </PageScroll>
      <Footer>
        <Button
          icon="share-variant"
          label={t('share.shareImage')}
          isLoading={shareImage.isPending}
          onPress={() => shareImage.mutate({ name, viewRef })}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', paddingHorizontal: 8 } });
