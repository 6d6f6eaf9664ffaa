import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { PLANNER_PATH, PLANNER_SIGN_OUT_PATH } from '../../auth/planner-session';
import { formatQuantity } from '../../import/format-values';
import type { ScheduleFormat } from '../../import/schedule';
import { Layout, Logo } from '../layout';

export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

export const FORMAT_LABELS: Record<ScheduleFormat, string> = {
  xer: 'Primavera P6 XER',
  pmxml: 'Primavera P6 XML',
  mspdi: 'Microsoft Project XML',
};

const ICON_PATHS = {
  upload: 'M12 16V4m-5 5 5-5 5 5M4 15v3a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-3',
  download: 'M12 4v12m-5-5 5 5 5-5M4 15v3a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-3',
  check: 'm5 12.5 5 5 9-11',
  alert: 'M12 8v5m0 3.5v.01M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18',
  schedule: 'M4 6h9M8 12h9m-5 6h8',
};

export function Icon({ name }: { name: keyof typeof ICON_PATHS }): JSX.Element {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}

export function IconBadge(props: { name: keyof typeof ICON_PATHS; tone: Tone }): JSX.Element {
  return (
    <span class={`icon-badge ${props.tone}`}>
      <Icon name={props.name} />
    </span>
  );
}

export function Tag({ tone, children }: { tone: Tone; children: Child }): JSX.Element {
  return <span class={`tag ${tone}`}>{children}</span>;
}

export function Notice({ children }: { children: Child }): JSX.Element {
  return (
    <div class="notice warning" role="note">
      <Icon name="alert" />
      <p>{children}</p>
    </div>
  );
}

/** Large numerals with captions. A figure takes its tone only when it is above 0. */
export function Figures(props: {
  figures: { value: number; label: string; tone?: Tone }[];
}): JSX.Element {
  return (
    <ul class="figures">
      {props.figures.map(({ value, label, tone = 'neutral' }) => (
        <li>
          <span class={`figure ${value > 0 ? tone : 'neutral'}`}>{formatQuantity(value)}</span>{' '}
          <span class="caption">{label}</span>
        </li>
      ))}
    </ul>
  );
}

interface PlannerPageProps {
  title: string;
  lead?: Child;
  userName: string;
  isWide?: boolean;
  head?: Child;
  children: Child;
}

export function PlannerPage({
  title,
  lead,
  userName,
  isWide,
  head,
  children,
}: PlannerPageProps): JSX.Element {
  const assets = (
    <>
      <link rel="stylesheet" href="/assets/planner.css" />
      <script type="module" src="/assets/planner.js" />
      {head}
    </>
  );
  return (
    <Layout title={title} head={assets}>
      <header class="top-bar">
        <a class="brand" href={PLANNER_PATH}>
          <Logo size={36} />
          <span aria-hidden="true">Workface</span>
        </a>
        <span class="user-name">{userName}</span>
        <form method="post" action={PLANNER_SIGN_OUT_PATH}>
          <button class="button secondary small">Sign out</button>
        </form>
      </header>
      <main class={isWide ? 'planner-page wide' : 'planner-page'}>
        <h1>{title}</h1>
        {lead && <p class="lead">{lead}</p>}
        {children}
      </main>
    </Layout>
  );
}
