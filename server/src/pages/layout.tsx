import { raw } from 'hono/html';
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

interface LayoutProps {
  title: string;
  /** Extra elements for `<head>`, such as a stylesheet or a script under /assets. */
  head?: Child;
  children: Child;
}

export function Logo({ size }: { size: number }): JSX.Element {
  return <img src="/assets/logo.svg" alt="Workface" width={size} height={size} />;
}

/** The HTML document of every page. public/styles.css holds the tokens and shared classes. */
export function Layout({ title, head, children }: LayoutProps): JSX.Element {
  return (
    <>
      {raw('<!doctype html>')}
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="color-scheme" content="light dark" />
          <title>{`${title} · Workface`}</title>
          <link rel="icon" href="/assets/logo.svg" />
          <link rel="stylesheet" href="/assets/styles.css" />
          {head}
        </head>
        <body>{children}</body>
      </html>
    </>
  );
}

/** One narrow column under the logo: a heading, a sentence, then a form or an action. */
export function NarrowPage(props: { title: string; lead: Child; children?: Child }): JSX.Element {
  return (
    <Layout title={props.title}>
      <main class="narrow-page">
        <Logo size={72} />
        <h1>{props.title}</h1>
        <p class="lead">{props.lead}</p>
        {props.children}
      </main>
    </Layout>
  );
}
