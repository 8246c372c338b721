import { createElement, memo, useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';
import isEqual from 'react-fast-compare';

type Handler = (...args: unknown[]) => unknown;
type AnyProps = Record<string, unknown>;

/** Handlers that never change, and call the latest ones. */
function createRelay(): { update(props: AnyProps): void; steadied(props: AnyProps): AnyProps } {
  let latest: AnyProps = {};
  const handlers: Record<string, Handler> = {};
  return {
    update: (props) => (latest = props),
    steadied(props) {
      const result = { ...props };
      for (const name of Object.keys(props)) {
        if (typeof props[name] !== 'function' || !name.startsWith('on')) continue;
        result[name] = handlers[name] ??= (...args) => (latest[name] as Handler)(...args);
      }
      return result;
    },
  };
}

/**
 * Renders a control again only when its data differs by value, whatever becomes of its `on…` handlers.
 * A form is derived anew at each keystroke; with this, the keystroke costs only the controls that changed.
 */
export function steady<Component extends (props: never) => ReactNode>(component: Component): Component {
  const Memoised = memo(component as unknown as ComponentType<AnyProps>, isEqual);
  function Steady(props: AnyProps): ReactNode {
    const [relay] = useState(createRelay);
    useLayoutEffect(() => void relay.update(props));
    return createElement(Memoised, relay.steadied(props));
  }
  return Steady as unknown as Component;
}
