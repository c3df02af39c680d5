const SEPARATORS = ' \t\r\n\f,';

/** Reads the tokens of SVG path data from left to right. */
export class SvgPathScanner {
  private readonly numberPattern = /[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/iy;
  private offset = 0;

  constructor(private readonly text: string) {
    this.advanceOffset(0);
  }

  isAtEnd(): boolean {
    return this.offset >= this.text.length;
  }

  isAtNumber(): boolean {
    return /[\d.+-]/.test(this.text.charAt(this.offset));
  }

  /** Reads one of the upper-case `allowedCommands`, in either case. */
  readCommand(allowedCommands: string): string {
    const command = this.text[this.offset];
    if (!allowedCommands.includes(command.toUpperCase())) {
      throw this.createError(`one of the commands ${allowedCommands}, received "${command}"`);
    }
    this.advanceOffset(1);
    return command;
  }

  readNumber(): number {
    this.numberPattern.lastIndex = this.offset;
    const token = this.numberPattern.exec(this.text)?.[0];
    if (token === undefined || !Number.isFinite(Number(token))) {
      throw this.createError('a finite number');
    }
    this.advanceOffset(token.length);
    return Number(token);
  }

  /** Reads an arc flag, which needs no separator after it. */
  readFlag(): boolean {
    const flag = this.text[this.offset];
    if (flag !== '0' && flag !== '1') {
      throw this.createError('an arc flag of 0 or 1');
    }
    this.advanceOffset(1);
    return flag === '1';
  }

  createError(expectation: string): SyntaxError {
    return new SyntaxError(`Invalid path data at offset ${this.offset}: expected ${expectation}`);
  }

  private advanceOffset(length: number): void {
    this.offset += length;
    while (!this.isAtEnd() && SEPARATORS.includes(this.text[this.offset])) {
      this.offset++;
    }
  }
}
