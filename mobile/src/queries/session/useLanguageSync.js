import { DEFAULT_LANGUAGE } from '@cupside/domain';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { logError } from '../../adapters/logError.js';
import { getUserPath } from '../core/paths.js';
import { useLiveQuery } from '../core/useLiveQuery.js';
import { useQueuedEdits } from '../queue/useQueuedEdits.js';
import { useSession } from './SessionContext.js';

/**
 * Copies the app's language to the user, for push notifications, at launch and when it changes.
 * A change of `user.language` triggers nothing, or two phones in different languages would overwrite each other forever.
 */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const { enqueueCommand } = useQueuedEdits();
  const path = getUserPath(useSession().userId);
  // Unlike the session's user, this one includes a queued change.
  const { data: user } = useLiveQuery({ path });

  const saveLanguage = useEffectEvent((nextLanguage) => {
    if (nextLanguage === (user?.language ?? DEFAULT_LANGUAGE)) return;
    enqueueCommand({
      commandName: 'setLanguage',
      params: { language: nextLanguage },
      optimisticDocuments: [{ path, fields: { language: nextLanguage } }],
      label: { key: 'settings.language.queueLabel' },
    }).catch(logError);
  });
  useEffect(() => saveLanguage(language), [language]);
}
