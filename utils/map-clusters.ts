import Supercluster from 'supercluster';

import { type Bounds, MAX_ZOOM, WORLD_SIZE } from './map-viewport';
import type { Coordinates } from './parse-location';

/** In points; more than a touch target, so that pins do not cover each other. */
const CLUSTER_RADIUS = 48;

/** The activities that have exactly these coordinates. */
export interface Position extends Coordinates {
  activityCount: number;
}

/** One pin, for one position or for several that are too close to tell apart. */
export interface Cluster<Member extends Position> extends Position {
  id: string;
  listMembers: () => Member[];
  /** Set when the cluster has one position. */
  onlyMember: Member | null;
  /** The zoom at which the cluster splits; null if it never does. */
  expansionZoom: number | null;
}

export type ClusterFinder<Member extends Position> = (
  bounds: Bounds,
  zoom: number,
) => Cluster<Member>[];

/** Indexes `positions` once, and returns a function that lists the clusters in a view. */
export function createClusterFinder<Member extends Position>(
  positions: readonly Member[],
): ClusterFinder<Member> {
  const index = new Supercluster<{ member: Member }, { activityCount: number }>({
    radius: CLUSTER_RADIUS,
    extent: WORLD_SIZE,
    maxZoom: MAX_ZOOM,
    map: ({ member }) => ({ activityCount: member.activityCount }),
    reduce: (total, part) => {
      total.activityCount += part.activityCount;
    },
  }).load(
    positions.map((member) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [member.lon, member.lat] },
      properties: { member },
    })),
  );

  return ({ west, south, east, north }, zoom) =>
    index
      .getClusters([west, south, east, north], Math.min(zoom, MAX_ZOOM))
      .map(({ geometry, properties }) => {
        if ('member' in properties) {
          const { member } = properties;
          const { lat, lon, activityCount } = member;
          return {
            id: `${lat},${lon}`,
            lat,
            lon,
            activityCount,
            listMembers: () => [member],
            onlyMember: member,
            expansionZoom: null,
          };
        }
        const [lon = 0, lat = 0] = geometry.coordinates;
        const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
        return {
          id: String(properties.cluster_id),
          lat,
          lon,
          activityCount: properties.activityCount,
          listMembers: () =>
            index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.member),
          onlyMember: null,
          expansionZoom: expansionZoom > MAX_ZOOM ? null : expansionZoom,
        };
      });
}
