/** Records the I/O calls of a test, and makes chosen ones fail. */
export class FaultInjector {
  /** A SQL statement, or a name such as `files.writeBase64`. */
  readonly calls: string[] = [];
  private shouldFail: (call: string) => boolean = () => false;

  failCallsMatching(pattern: RegExp) {
    this.shouldFail = (call) => pattern.test(call);
  }

  /** Fails only the call that comes after `skipCount` further calls. */
  failOneCall(skipCount: number) {
    const callNumber = this.calls.length + skipCount + 1;
    this.shouldFail = () => this.calls.length === callNumber;
  }

  clearFaults() {
    this.shouldFail = () => false;
  }

  recordCall(call: string) {
    this.calls.push(call);
    if (this.shouldFail(call)) throw new Error(`injected fault in ${call.slice(0, 80)}`);
  }

  wrapMethods<Target extends object>(targetName: string, target: Target) {
    const wrappedEntries = Object.entries(target).map(([name, method]) => [
      name,
      (...methodArguments: unknown[]) => {
        this.recordCall(`${targetName}.${name}`);
        const result = method(...methodArguments);
        return name === 'openWriter' ? this.wrapMethods('writer', result) : result;
      },
    ]);
    return Object.fromEntries(wrappedEntries) as Target;
  }
}
