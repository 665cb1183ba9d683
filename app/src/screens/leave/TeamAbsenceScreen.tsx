import { removeDuplicates, sortBy } from '@shiftlark/domain/common';
import { getAbsentDayPart } from '@shiftlark/domain/leave';
import {
  formatDate,
  getMonthRange,
  isDateInRange,
  listBankHolidays,
  type LocalDate,
} from '@shiftlark/domain/time';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Button,
  LegendItem,
  ListRowCard,
  MonthGrid,
  PeriodStepper,
  QueryList,
  Row,
  Screen,
  Section,
  SiteSelect,
  type DayMarks,
} from '@/components/common';
import { getAbsenceTone, toAbsenceRow } from '@/components/leave/absence-rows';
import { TeamMemberSheet } from '@/components/leave/TeamMemberSheet';
import { useRouteState, useSession, useToday } from '@/hooks/common';
import { useTeamAbsences } from '@/hooks/leave/useTeamAbsences';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';

export function TeamAbsenceScreen() {
  const { org } = useSession();
  const today = useToday();
  const [month, setMonth] = useRouteState('date', today);
  const [siteId, setSiteId] = useState<string>();
  const [pressedDate, setPressedDate] = useState<LocalDate | null>(null);
  const [formScreen, setFormScreen] = useState<
    'NewLeaveRequest' | 'NewSicknessReport' | null
  >(null);
  const range = getMonthRange(month);
  const query = useTeamAbsences(range, siteId);
  const absences = sortBy(query.data ?? [], ({ startDate }) => startDate);
  const selectedDate =
    pressedDate && isDateInRange(pressedDate, range) ? pressedDate : null;
  const holidayNames = new Map(
    listBankHolidays(org.region, range).map(({ date, name }) => [date, name]),
  );

  const listAbsencesOn = (date: LocalDate) =>
    absences.filter((absence) => getAbsentDayPart(absence, date));

  function getDayMarks(date: LocalDate): DayMarks {
    const dayAbsences = listAbsencesOn(date);
    const holidayName = holidayNames.get(date);
    const userCount = removeDuplicates(
      dayAbsences.map(({ userId }) => userId),
    ).length;
    return {
      dots: dayAbsences.map(getAbsenceTone),
      tint: holidayName ? 'warning' : undefined,
      description: [holidayName, userCount > 0 && `${userCount} off`]
        .filter(Boolean)
        .join(', '),
    };
  }

  return (
    <Screen
      title="Team Absence"
      subtitle={<SiteSelect value={siteId} onSelect={setSiteId} />}
      toolbar={
        <PeriodStepper period="month" date={month} onChange={setMonth} />
      }
      footer={
        <Row wrap>
          <Button
            fill
            size="small"
            variant="outlined"
            label="Record leave"
            onPress={() => setFormScreen('NewLeaveRequest')}
          />
          <Button
            fill
            size="small"
            variant="outlined"
            label="Record sickness"
            onPress={() => setFormScreen('NewSicknessReport')}
          />
        </Row>
      }
    >
      <QueryList
        query={query}
        items={selectedDate ? listAbsencesOn(selectedDate) : absences}
        empty={{
          icon: Users,
          title: 'Nobody is off',
          message: 'Leave and sickness will appear here.',
        }}
        initialRowCount={3}
        renderItem={(absence) => (
          <ListRowCard
            {...toAbsenceRow(absence, today)}
            edgeTone={getAbsenceTone(absence)}
          />
        )}
        header={
          // After a failed load, a calendar without marks would mean that nobody is off.
          !query.isLoadingError && (
            <>
              <MonthGrid
                month={month}
                selectedDate={selectedDate}
                getDayMarks={getDayMarks}
                onSelect={(date) =>
                  setPressedDate(date === selectedDate ? null : date)
                }
              />
              <Row wrap gap={spacing.card} justify="center" aria-hidden>
                <LegendItem tone="pink" label="Leave" />
                <LegendItem tone="primary" label="Sickness" />
                <LegendItem tone="warning" label="Pending" />
              </Row>
              {selectedDate ? (
                <Section
                  title={[
                    formatDate(selectedDate),
                    holidayNames.get(selectedDate),
                  ]
                    .filter(Boolean)
                    .join(', ')}
                  action={{
                    label: 'Whole month',
                    onPress: () => setPressedDate(null),
                  }}
                />
              ) : (
                <Section title="Whole month" />
              )}
            </>
          )
        }
      />
      {formScreen && (
        <TeamMemberSheet
          title="Who is off?"
          onSelect={(userId) => openScreen(formScreen, { userId })}
          onClose={() => setFormScreen(null)}
        />
      )}
    </Screen>
  );
}
