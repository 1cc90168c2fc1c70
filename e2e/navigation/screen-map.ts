import type { Role } from '@/api/schema';

/** A button's accessible name, or a tab's. */
export type Control = string | RegExp | { tab: string };

export interface ScreenNode {
  /** The path in `src/app`, without groups and `index`. */
  route: string;
  /** The presses that open the screen from its parent. */
  controls: Control[];
  /** Defaults to every role that can open the parent. */
  roles?: Role[];
  children?: ScreenNode[];
}

const ADMIN: Role[] = ['admin'];
const DISPATCH: Role[] = ['admin', 'dispatcher'];
const TRAINING: Role[] = ['admin', 'training_officer'];
const MENU = 'More actions';

const INCIDENT: ScreenNode = {
  route: '/incidents/[id]',
  controls: [/15 Mill Road/],
  children: [
    { route: '/incidents/[id]/map', controls: ['Dispatch Map'] },
    { route: '/incidents/[id]/edit', controls: [MENU, 'Edit incident'], roles: DISPATCH },
    { route: '/incidents/[id]/occupancy', controls: [MENU, 'Change occupancy'], roles: DISPATCH },
    {
      route: '/apparatus/[id]/times/[incidentId]',
      controls: [{ tab: 'Apparatus' }, 'Edit times of E1'],
      roles: DISPATCH,
    },
  ],
};

const APPROVED_REPORT: ScreenNode = {
  route: '/incidents/[id]/report',
  controls: [/^Report Approved/],
  children: [
    { route: '/reports/[id]/amend', controls: [MENU, 'Amend report'], roles: ADMIN },
    {
      route: '/reports/[id]/revisions',
      controls: [MENU, 'Revisions'],
      children: [{ route: '/reports/[id]/revisions/[number]', controls: [/Revision 1/] }],
    },
  ],
};

const MEMBERS: ScreenNode = {
  route: '/members',
  controls: [/^Members/],
  children: [
    {
      route: '/members/[id]',
      controls: [/^Jo Lindqvist/],
      children: [{ route: '/members/[id]/responses', controls: ['Show all'] }],
    },
    {
      route: '/members/[id]',
      controls: [/^Walt Hendricks/],
      roles: ADMIN,
      children: [
        { route: '/members/[id]/edit', controls: ['Edit member'] },
        { route: '/members/[id]/invite', controls: [/^Invite to the app/] },
      ],
    },
    { route: '/members/new', controls: ['Add member', /^Add without/], roles: ADMIN },
    { route: '/invites/new', controls: ['Add member', /^Invite members/], roles: ADMIN },
    {
      route: '/invites',
      controls: ['1 pending invite'],
      roles: ADMIN,
      children: [{ route: '/invites/[id]', controls: [/^kim@example.org/] }],
    },
  ],
};

const TRAINING_RECORDS: ScreenNode = {
  route: '/training',
  controls: [/^Training/],
  children: [
    {
      route: '/training/[id]',
      controls: [/^Ground ladders/],
      children: [
        { route: '/training/[id]/edit', controls: [MENU, 'Edit session'], roles: TRAINING },
      ],
    },
    { route: '/training/new', controls: ['New session'], roles: TRAINING },
    {
      route: '/certifications/[id]',
      controls: [{ tab: 'Certifications' }, /^EMT Basic/],
      children: [
        { route: '/certifications/[id]/edit', controls: [MENU, /^Edit/], roles: TRAINING },
        { route: '/certifications/[id]/renew', controls: ['Renew'], roles: TRAINING },
      ],
    },
    { route: '/certifications/new', controls: ['Add certification'], roles: TRAINING },
    { route: '/training/members/[id]', controls: [{ tab: 'Hours' }, /^Jo Lindqvist/] },
    { route: '/training/targets', controls: ['Edit targets'], roles: TRAINING },
  ],
};

const APPARATUS: ScreenNode = {
  route: '/apparatus/[id]',
  controls: [/^E1/],
  children: [
    { route: '/apparatus/[id]/checks/new', controls: ['Start truck check'] },
    { route: '/apparatus/[id]/edit', controls: [MENU, 'Edit unit'], roles: ADMIN },
    { route: '/apparatus/[id]/equipment/[itemId]', controls: [/^Vent saw Checked/], roles: ADMIN },
    { route: '/apparatus/[id]/equipment/new', controls: ['Add item'], roles: ADMIN },
    {
      route: '/apparatus/[id]/defects/[defectId]',
      controls: [/Resolve$/, 'Resolve and log maintenance'],
      roles: ADMIN,
    },
    {
      route: '/apparatus/[id]/maintenance/[entryId]',
      controls: [{ tab: 'Maintenance' }, /Pump test/],
      roles: ADMIN,
    },
    { route: '/apparatus/[id]/maintenance/new', controls: ['Add entry'], roles: ADMIN },
    { route: '/apparatus/[id]/checks/[checkId]', controls: [{ tab: 'Checks' }, /1 defective/] },
  ],
};

const OCCUPANCY: ScreenNode = {
  route: '/occupancies/[id]',
  controls: [/^418 Alder Street/],
  children: [
    { route: '/occupancies/[id]/edit', controls: [MENU, 'Edit occupancy'], roles: ADMIN },
    { route: '/occupancies/[id]/pre-plan', controls: ['Create pre-plan'], roles: ADMIN },
    {
      route: '/inspections/[id]',
      controls: [{ tab: 'Inspections' }, /1 violation/],
      children: [
        { route: '/inspections/[id]/edit', controls: [MENU, 'Edit inspection'] },
        { route: '/inspections/[id]/follow-up', controls: ['Start follow-up'] },
      ],
    },
    { route: '/occupancies/[id]/new-inspection', controls: ['New inspection'] },
  ],
};

const IMPORTS: ScreenNode = {
  route: '/imports',
  controls: [/^Import & Export/],
  roles: ADMIN,
  children: [
    { route: '/imports/new', controls: [/^Import a spreadsheet/] },
    { route: '/imports/[id]', controls: [/^Roster.csv/] },
    { route: '/exports', controls: [/^Export a list/] },
    { route: '/exports/archive', controls: [/^Export everything/] },
    { route: '/neris/export', controls: [/^Export for NERIS/] },
  ],
};

/** The bottom tabs and the screens under them, for the records of `seedRecords`. */
export const TAB_SCREENS: ScreenNode[] = [
  {
    route: '/',
    controls: [{ tab: 'Home' }],
    children: [
      INCIDENT,
      { route: '/incidents/new', controls: ['New incident'], roles: DISPATCH },
      {
        route: '/search',
        controls: ['Search incidents'],
        children: [
          { route: '/incidents/[id]', controls: [/^7 Pond Street/], children: [APPROVED_REPORT] },
        ],
      },
      { route: '/unsent', controls: ['Menu', 'Everything is sent'] },
    ],
  },
  { route: '/map', controls: [{ tab: 'Map' }] },
  {
    route: '/reports',
    controls: [{ tab: 'Reports' }],
    children: [
      {
        route: '/incidents/[id]/report',
        controls: [{ tab: 'Review' }, /^230 Birch Way/],
        roles: ADMIN,
        children: [{ route: '/reports/[id]/return', controls: ['Return'] }],
      },
    ],
  },
  {
    route: '/department',
    controls: [{ tab: 'Department' }],
    children: [
      MEMBERS,
      TRAINING_RECORDS,
      {
        route: '/apparatus',
        controls: [/^Apparatus/],
        children: [APPARATUS, { route: '/apparatus/new', controls: ['Add unit'], roles: ADMIN }],
      },
      {
        route: '/occupancies',
        controls: [/^Inspections & Pre-plans/],
        children: [
          OCCUPANCY,
          { route: '/occupancies/new', controls: ['Add occupancy'], roles: ADMIN },
        ],
      },
      {
        route: '/statistics',
        controls: [/^Statistics/],
        children: [{ route: '/statistics/response-goal', controls: ['Edit goal'], roles: ADMIN }],
      },
      {
        route: '/activity',
        controls: [/^Activity Log/],
        children: [{ route: '/activity/note', controls: ['Add note'] }],
      },
      IMPORTS,
    ],
  },
  {
    route: '/settings',
    controls: [{ tab: 'Settings' }],
    children: [
      { route: '/settings/profile', controls: [/My profile/] },
      { route: '/settings/department', controls: [/^Department profile/], roles: ADMIN },
      {
        route: '/stations',
        controls: [/^Stations/],
        roles: ADMIN,
        children: [
          { route: '/stations/[id]', controls: [MENU, 'Rename station'] },
          { route: '/stations/new', controls: ['Add station'] },
        ],
      },
      { route: '/neris', controls: [/^NERIS/], roles: ADMIN },
      {
        route: '/departments',
        controls: [/^Switch department/],
        children: [
          { route: '/departments/join', controls: ['Enter invite code'] },
          { route: '/departments/new', controls: ['Create department'] },
          { route: '/account', controls: ['Account'] },
        ],
      },
      {
        route: '/account/email',
        controls: [/^Verify your email/],
        children: [{ route: '/account/correct-email', controls: ['Correct my email'] }],
      },
      { route: '/account/password', controls: ['Change password'] },
      { route: '/account/delete', controls: ['Delete my account'] },
    ],
  },
];
