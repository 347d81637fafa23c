export type Action = () => void;

/** Runs `action` now if the user may, else after they have gained the right. */
export type Guard = (action: Action) => void;

type DeferredAction = { set: (action?: Action) => void; take: () => Action | undefined };

/** Holds the action that a screen interrupted. Navigation params must be serialisable, so cannot. */
export function createDeferredAction(): DeferredAction {
  let deferredAction: Action | undefined;
  return {
    set(action) {
      deferredAction = action;
    },
    take() {
      const action = deferredAction;
      deferredAction = undefined;
      return action;
    },
  };
}
