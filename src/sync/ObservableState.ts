/** State outside Redux, for `useSyncExternalStore`: a change notifies only its own subscribers. */
export class ObservableState<State> {
  private readonly listeners = new Set<() => void>();

  constructor(protected state: State) {}

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected setState(state: State): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
