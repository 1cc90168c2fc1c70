import { openIncident } from '@test/records';
import { createTestDepartment } from '@test/render-app';
import { act, render, screen } from '@testing-library/react-native';

import { DepartmentServicesContext } from '@/hooks/departments/use-department';
import { AccountContext } from '@/hooks/session/use-account';
import { THEME_COLORS } from '@/lib/theme';
import { enqueueStatusChange } from '@/services/incidents/status-changes';

import { CalendarStateContext } from '../calendar-context';
import { WeekDayCell } from '../day-cells';

const DATE = '2027-01-09';

test("a week day's dot takes the color of Active from a queued status change", async () => {
  const { admin, phone } = await createTestDepartment();
  const incident = await openIncident(admin);
  const account = await phone.signIn(admin);
  const department = account.getDepartment(admin.member.departmentId);
  const days = [{ date: DATE, incidentCount: 1, incidents: [incident] }];
  render(
    <AccountContext value={account}>
      <DepartmentServicesContext value={department}>
        <CalendarStateContext value={{ period: { from: DATE, to: DATE }, days }}>
          <WeekDayCell date={{ dateString: DATE }} />
        </CalendarStateContext>
      </DepartmentServicesContext>
    </AccountContext>,
  );
  phone.setConnected(false);

  await act(async () =>
    enqueueStatusChange(department, { incident, state: 'responding', member: admin.member }),
  );

  const dot = screen.getByRole('radio').find(({ props }) => props.style?.backgroundColor);
  expect(dot.props.style.backgroundColor).toBe(THEME_COLORS.light['warning-fill']);
});
