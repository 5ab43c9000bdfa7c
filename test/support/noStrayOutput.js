/** A Playwright reporter. A test fails if it prints a warning: one that it causes belongs in `logsOf`. */
export default class NoStrayOutput {
  #hasFailed = false;

  onTestEnd(test, result) {
    if (result.status !== 'passed' || result.stderr.length === 0) return;
    this.#hasFailed = true;
    result.status = 'failed';
    result.errors.push({
      message: `It printed a warning:\n${result.stderr.join('').slice(0, 500)}`,
    });
  }

  onEnd = () => (this.#hasFailed ? { status: 'failed' } : undefined);

  printsToStdio = () => false;
}
