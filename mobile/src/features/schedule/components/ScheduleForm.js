import {
  listSchedulableMatches,
  MAX_MATCHES_PER_DAY,
  MAX_REST_SLOT_COUNT,
  MAX_SLOT_MINUTES,
  requireUsableOptions,
  scheduleOptionsSchema,
  suggestScheduleOptions,
} from '@cupside/domain';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { RowGroup } from '../../../components/Card.js';
import { formatFieldValue } from '../../../components/dateTimeValues.js';
import { Footer } from '../../../components/Footer.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Row } from '../../../components/Stack.js';
import { useSchemaForm } from '../../../components/useSchemaForm.js';
import { useSchedulingNotice } from '../useSchedulingNotice.js';
import { ChipsOption, DateTimeOption, StepperOption, SwitchOption } from './optionFields.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
/** Seven touch targets between the page gutters. */
const MIN_WIDTH_FOR_WEEK_ROW = 368;
const SLOT_STEP_MINUTES = 5;

function PaceOptions({ control, values, tournament }) {
  const { t } = useTranslation();
  const isWeekly = values.repeat === 'weekly';
  return (
    <RowGroup>
      <StepperOption
        control={control}
        name="slotMinutes"
        title={t('schedule.form.slotMinutes')}
        caption={t('schedule.form.slotCaption', { count: tournament.matchMinutes })}
        min={tournament.matchMinutes}
        max={MAX_SLOT_MINUTES}
        step={SLOT_STEP_MINUTES}
      />
      {isWeekly && (
        <StepperOption
          control={control}
          name="matchesPerDay"
          title={t('schedule.form.matchesPerDay')}
          min={1}
          max={MAX_MATCHES_PER_DAY}
        />
      )}
      {isWeekly && <SwitchOption control={control} name="isOneMatchPerDay" title={t('schedule.form.oneMatchPerDay')} />}
      {!(isWeekly && values.isOneMatchPerDay) && (
        <StepperOption
          control={control}
          name="restSlotCount"
          title={t('schedule.form.rest')}
          caption={t('schedule.form.restCaption', { count: values.restSlotCount })}
          min={0}
          max={MAX_REST_SLOT_COUNT}
        />
      )}
    </RowGroup>
  );
}

/** `data` is that of `useOrganizerQuery`. */
export function ScheduleForm({ data, openRoute, onRefresh }) {
  const { t } = useTranslation();
  const { tournament, venues, matches } = data;
  const { width, fontScale } = useWindowDimensions();
  const notice = useSchedulingNotice(tournament.id);
  const [suggestedOptions] = useState(() =>
    suggestScheduleOptions({ ...data, today: formatFieldValue(Date.now(), 'date') }),
  );
  const { control, setValue, createSubmitHandler, submitErrorMessage } = useSchemaForm(
    scheduleOptionsSchema,
    suggestedOptions,
  );
  const values = useWatch({ control });
  const phoneTimeZone = getCalendars()[0].timeZone ?? tournament.timeZone;
  const isWeekly = values.repeat === 'weekly';
  const timedCount = listSchedulableMatches(matches, { replacesKickoffs: true }).filter(
    (match) => match.kickoff !== null,
  ).length;
  const matchCount = listSchedulableMatches(matches, values).length;

  const openPreview = createSubmitHandler((formOptions) => {
    // A venue can be deleted while the form is open.
    const options = {
      ...formOptions,
      timeZone: phoneTimeZone,
      venueIds: formOptions.venueIds.filter((id) => venues.some((venue) => venue.id === id)),
    };
    requireUsableOptions({ tournament, venues, options });
    openRoute('SchedulePreview', { options });
  });

  return (
    <>
      <PageScroll onRefresh={onRefresh}>
        {timedCount > 0 && (
          <RowGroup>
            <SwitchOption
              control={control}
              name="replacesKickoffs"
              title={t('schedule.form.replace')}
              caption={t(values.replacesKickoffs ? 'schedule.form.replacedCount' : 'schedule.form.keptCount', {
                count: timedCount,
              })}
            />
          </RowGroup>
        )}
        <SegmentedControl
          options={['oneDay', 'weekly'].map((value) => ({ value, label: t(`schedule.form.repeat.${value}`) }))}
          value={values.repeat}
          onChange={(repeat) => setValue('repeat', repeat)}
        />
        <DateTimeOption
          control={control}
          name="startDate"
          mode="date"
          label={t(isWeekly ? 'schedule.form.startDate' : 'schedule.form.date')}
          minimumDate={tournament.startDate}
        />
        {isWeekly && (
          <ChipsOption
            control={control}
            name="weekdays"
            isFlexible={width / fontScale >= MIN_WIDTH_FOR_WEEK_ROW}
            label={t('schedule.form.weekdays')}
            choices={WEEKDAYS.map((value) => ({ value, label: t(`schedule.weekdays.${value}`) }))}
          />
        )}
        <Row gap="md" align="flex-start" isWrapped>
          {['firstKickoff', 'lastKickoff'].map((name) => (
            <DateTimeOption
              key={name}
              control={control}
              name={name}
              mode="time"
              label={t(`schedule.form.${name}`)}
              style={styles.timeField}
            />
          ))}
        </Row>
        {phoneTimeZone !== tournament.timeZone && (
          <Banner icon="earth" title={t('schedule.form.otherTimeZone', { town: tournament.town })} />
        )}
        {venues.length > 0 ? (
          <ChipsOption
            control={control}
            name="venueIds"
            label={t('schedule.form.venues')}
            choices={venues.map(({ id, name }) => ({ value: id, label: name }))}
          />
        ) : (
          <Banner
            icon="soccer-field"
            title={t('schedule.form.noVenues')}
            action={{ label: t('schedule.form.addVenue'), onPress: () => openRoute('Venues') }}
          />
        )}
        <PaceOptions control={control} values={values} tournament={tournament} />
      </PageScroll>
      <Footer>
        {notice && <Banner {...notice} />}
        {matchCount === 0 && <Banner icon="check-circle-outline" title={t('schedule.form.allTimed')} />}
        {Boolean(submitErrorMessage) && <Banner tone="error" icon="alert-circle-outline" title={submitErrorMessage} />}
        <Button
          label={t('schedule.form.preview')}
          trailingIcon="arrow-right"
          disabled={Boolean(notice) || matchCount === 0}
          onPress={openPreview}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ timeField: { flexGrow: 1, flexBasis: 130 } });
