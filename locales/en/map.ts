import { formatCount, formatNumber } from '@/utils/format-number';

export const mapText = {
  title: 'Map',
  open: 'Open',
  navigate: 'Navigate',
  closeCard: 'Close card',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  resetView: 'Reset view',
  withoutTiles: 'Positions only, no street map',
  noLocation: 'No location',
  noPins: 'None of these activities has a location yet.',
  noPinsDetail: 'A planner can add one to an activity, or to a whole WBS.',
  noActiveWork: 'No work is left to show.',
  noActiveWorkMessage: 'Set the status filter to Completed to see finished work.',
  noCoordinates: 'This activity has no location on the map.',
  noCoordinatesMessage: 'A planner can add an address or drop a pin.',
  addressWithoutPin: (address: string): string =>
    `“${address}” has no pin yet. A planner can drop one.`,
  activityMissing: 'This activity is no longer on this phone.',
  noMapApp: (coordinates: string): string => `No map app could open this location: ${coordinates}`,
  pin: (name: string, code: string): string => `Pin: ${name}, ${code}`,
  cluster: (count: number): string => `Pin: ${formatCount(count, 'activity', 'activities')}`,
  activitiesHere: (count: number): string => `${formatNumber(count)} activities here`,
  dropPin: 'Drop a pin',
  dropPinHint: 'Move the map until the pin is on the spot.',
  confirmPin: 'Use this location',
};
