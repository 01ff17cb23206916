// Shows the error states in the preview. Add one of these to its URL at any time:
// #fault=open, #fault=read, #fault=write, #fault=slow or #fault=render.
import type { Adapters, SqlConnection } from '@/adapters/adapters';

export type Fault = 'open' | 'read' | 'write' | 'slow' | 'render';

function isFaultActive(fault: Fault): boolean {
  return location.hash === `#fault=${fault}`;
}

function throwIfActive(fault: Fault): void {
  if (isFaultActive(fault)) throw new Error(`Injected fault=${fault}`);
}

function waitForHashChange(): Promise<unknown> {
  return new Promise((resolve) => window.addEventListener('hashchange', resolve, { once: true }));
}

function injectConnectionFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async runStatement(sql, parameters) {
      throwIfActive('write');
      return connection.runStatement(sql, parameters);
    },
    async selectRows(sql, parameters) {
      throwIfActive('read');
      if (isFaultActive('slow')) await waitForHashChange();
      return connection.selectRows(sql, parameters);
    },
  };
}

export function injectFaults(adapters: Adapters): Adapters {
  return {
    ...adapters,
    getCurrentTime() {
      throwIfActive('render');
      return adapters.getCurrentTime();
    },
    databaseStore: {
      ...adapters.databaseStore,
      async openConnection(fileName) {
        throwIfActive('open');
        return injectConnectionFaults(await adapters.databaseStore.openConnection(fileName));
      },
    },
  };
}
