import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header.js';
import { Screen } from '../../../components/Screen.js';
import { useSendReport } from '../../../queries/moderation/reportQueries.js';
import { ReportForm } from '../components/ReportForm.js';
import { ReportSent } from '../components/ReportSent.js';

/** `useOpenReport` describes the route's params. */
export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { targetType, targetId, tournamentId = null, userId, name } = route.params;
  const sendReport = useSendReport();
  const [isSent, setIsSent] = useState(false);

  async function handleSubmit({ reason, note }) {
    await sendReport({ target: { targetType, targetId, tournamentId }, reason, note });
    setIsSent(true);
  }

  return (
    <Screen>
      <Header isModal title={t(`moderation.report.titles.${targetType}`)} subtitle={name} />
      {isSent ? (
        <ReportSent userId={userId} name={name} onDone={() => navigation.goBack()} />
      ) : (
        <ReportForm targetType={targetType} onSubmit={handleSubmit} />
      )}
    </Screen>
  );
}
