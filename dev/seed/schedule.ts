import type { TestLoginKey } from '@/dev/stack/test-logins';

/** Days count from today. A duration of 0 days makes a milestone. */
type SeedActivity = [
  code: string,
  name: string,
  startDay: number,
  dayCount: number,
  percent: number,
];

export interface SeedWbsNode {
  code: string;
  name: string;
  /** The first person is the primary resource of the node's activities. */
  crew?: TestLoginKey[];
  discipline?: string;
  location?: { locationText: string; lat: number; lon: number };
  /** Each activity is the finish-to-start predecessor of the next one that starts after it ends. */
  activities?: SeedActivity[];
  children?: SeedWbsNode[];
}

export interface SeedProject {
  code: string;
  name: string;
  nodes: SeedWbsNode[];
}

const PUMP_STATION: SeedProject = {
  code: 'RPS',
  name: 'Riverside Pump Station',
  nodes: [
    {
      code: '1',
      name: 'Procurement',
      crew: ['lead'],
      discipline: 'Management',
      activities: [
        ['P3000', 'Notice to proceed', -98, 0, 100],
        ['P3010', 'Submit pump shop drawings', -20, 18, 90],
        ['P3020', 'Review pump shop drawings', 1, 10, 0],
        ['P3030', 'Fabricate and deliver pumps', 12, 35, 0],
        ['P3040', 'Order control panel', 2, 3, 0],
        ['P3050', 'Factory test of control panel', 38, 2, 0],
      ],
    },
    {
      code: '2',
      name: 'Site works',
      crew: ['secondMember', 'member'],
      discipline: 'Civil',
      location: { locationText: 'Gate 1, 400 River Road', lat: 45.5941, lon: -122.7702 },
      activities: [
        ['A1000', 'Mobilize and fence the site', -96, 6, 100],
        ['A1010', 'Install erosion controls', -88, 4, 100],
        ['A1020', 'Clear and strip topsoil', -82, 7, 100],
        ['A1030', 'Build access road', -74, 9, 100],
        ['A1040', 'Drive sheet piles', -63, 12, 100],
        ['A1050', 'Install dewatering wells', -50, 6, 100],
        ['A1060', 'Backfill around structures', 24, 8, 0],
        ['A1070', 'Pave yard and access road', 62, 6, 0],
      ],
    },
    {
      code: '3',
      name: 'Structures',
      children: [
        {
          code: '1',
          name: 'Pump room',
          crew: ['member', 'lead'],
          discipline: 'Concrete',
          location: { locationText: 'North yard, 400 River Road', lat: 45.5962, lon: -122.7694 },
          activities: [
            ['A1140', 'Excavate pump room', -43, 7, 100],
            ['A1150', 'Form and reinforce footings', -35, 8, 100],
            ['A1160', 'Pour pump room floor', -26, 6, 100],
            ['A1170', 'Pour pump pads', -19, 7, 100],
            ['A1180', 'Set anchor bolts, pump pads', -11, 9, 80],
            ['A1185', 'Grout pump bases', 8, 3, 0],
            ['A1190', 'Erect block walls', 12, 12, 0],
            ['A1195', 'Install roof deck', 26, 6, 0],
          ],
        },
        {
          code: '2',
          name: 'Wet well',
          crew: ['member', 'lead', 'secondMember'],
          discipline: 'Concrete',
          location: { locationText: 'Gate 2, 400 River Road', lat: 45.5946, lon: -122.7681 },
          activities: [
            ['A1200', 'Excavate wet well', -32, 14, 100],
            ['A1205', 'Place blinding layer', -12, 5, 100],
            ['A1210', 'Pour wet well base slab', -4, 8, 40],
            ['A1220', 'Form and pour wet well walls', 5, 10, 0],
            ['A1230', 'Strip forms, east wall', 0, 5, 0],
            ['A1240', 'Test wet well for leaks', 17, 4, 0],
            ['A1250', 'Pour wet well cover slab', 22, 6, 0],
            ['A1290', 'Structures complete', 34, 0, 0],
          ],
        },
      ],
    },
    {
      code: '4',
      name: 'Mechanical',
      children: [
        {
          code: '1',
          name: 'Force main',
          crew: ['secondMember', 'lead'],
          discipline: 'Mechanical',
          location: { locationText: '12 Mill Lane', lat: 45.5889, lon: -122.7542 },
          activities: [
            ['M4000', 'Locate existing utilities', -40, 4, 100],
            ['M4010', 'Lay force main, station 0 to 300', -30, 16, 100],
            ['M4020', 'Lay force main, station 300 to 600', -12, 11, 70],
            ['M4030', 'Install air release valve', 2, 3, 0],
            ['M4040', 'Pressure test force main', 9, 3, 0],
            ['M4050', 'Tie in to the existing sewer', 15, 2, 0],
          ],
        },
        {
          code: '2',
          name: 'Pumps and piping',
          crew: ['lead', 'secondMember'],
          discipline: 'Mechanical',
          location: { locationText: 'North yard, 400 River Road', lat: 45.5962, lon: -122.7694 },
          activities: [
            ['M4100', 'Install wall sleeves', 6, 3, 0],
            ['M4110', 'Install discharge header', 33, 8, 0],
            ['M4120', 'Set pumps 1 and 2', 48, 4, 0],
            ['M4130', 'Align pumps and motors', 53, 3, 0],
            ['M4140', 'Install ventilation fans', 57, 4, 0],
          ],
        },
      ],
    },
    {
      code: '5',
      name: 'Site electrical',
      crew: ['member', 'secondMember'],
      discipline: 'Electrical',
      location: { locationText: '85 Harbor Street', lat: 45.6012, lon: -122.7764 },
      activities: [
        ['E2020', 'Connect temporary power', -78, 4, 100],
        ['E2030', 'Install grounding grid', -16, 6, 100],
        ['E2040', 'Install underground conduit', -2, 7, 15],
        ['E2050', 'Set transformer pad', 10, 4, 0],
        ['E2060', 'Pull feeder cables', 19, 6, 0],
        ['E2070', 'Install control panel', 44, 5, 0],
      ],
    },
    {
      code: '6',
      name: 'Commissioning',
      crew: ['lead', 'member'],
      discipline: 'Management',
      activities: [
        ['C5000', 'Draft the commissioning plan', 14, 5, 0],
        ['C5010', 'Check control loops', 58, 4, 0],
        ['C5020', 'Run seven-day reliability test', 64, 7, 0],
        ['C5030', 'Train the operators', 72, 2, 0],
        ['C5090', 'Substantial completion', 76, 0, 0],
      ],
    },
  ],
};

const SPRING_OUTAGE: SeedProject = {
  code: 'U3-OUT',
  name: 'Unit 3 Spring Outage',
  nodes: [
    {
      code: '1',
      name: 'Preparation',
      crew: ['lead', 'secondMember'],
      discipline: 'Management',
      location: { locationText: '1 Station Square', lat: 45.529, lon: -122.6768 },
      activities: [
        ['U100', 'Walk down the work scope', -9, 3, 100],
        ['U110', 'Stage spares and tooling', -3, 9, 25],
        ['U120', 'Erect scaffolding', 11, 8, 0],
      ],
    },
    {
      code: '2',
      name: 'Cooling water',
      crew: ['secondMember', 'member'],
      discipline: 'Mechanical',
      activities: [
        ['U200', 'Isolate and drain the condenser', 20, 2, 0],
        ['U210', 'Clean condenser tubes', 23, 9, 0],
        ['U220', 'Overhaul cooling water pump', 33, 12, 0],
        ['U230', 'Refill and test for leaks', 46, 3, 0],
        ['U290', 'Unit returned to service', 50, 0, 0],
      ],
    },
  ],
};

export const SEED_PROJECTS = [PUMP_STATION, SPRING_OUTAGE];
