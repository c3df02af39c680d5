/** Below this many points, their spread gives a worse direction than the seed's gradient. */
const MIN_DIRECTION_POINT_COUNT = 5;

/** A total least squares line through the points added so far. */
export class RunningLineFit {
  centerX = 0;
  centerY = 0;
  directionX = 1;
  directionY = 0;
  private pointCount = 0;
  private momentXX = 0;
  private momentXY = 0;
  private momentYY = 0;

  /** Discards all points. The fitted direction keeps the sign of the one given here. */
  resetLine(directionX: number, directionY: number): void {
    this.directionX = directionX;
    this.directionY = directionY;
    this.pointCount = this.momentXX = this.momentXY = this.momentYY = 0;
  }

  /** Updates the moments by Welford's method, and the direction by one step of power iteration. */
  addPoint(x: number, y: number): void {
    const deltaX = x - this.centerX;
    const deltaY = y - this.centerY;
    this.pointCount++;
    this.centerX += deltaX / this.pointCount;
    this.centerY += deltaY / this.pointCount;
    this.momentXX += deltaX * (x - this.centerX);
    this.momentXY += deltaX * (y - this.centerY);
    this.momentYY += deltaY * (y - this.centerY);
    if (this.pointCount >= MIN_DIRECTION_POINT_COUNT) {
      const axisX = this.momentXX * this.directionX + this.momentXY * this.directionY;
      const axisY = this.momentXY * this.directionX + this.momentYY * this.directionY;
      const norm = Math.sqrt(axisX * axisX + axisY * axisY);
      this.directionX = axisX / norm;
      this.directionY = axisY / norm;
    }
  }

  /** Returns the position of a point along the line, from the centre. */
  projectPoint(x: number, y: number): number {
    return (x - this.centerX) * this.directionX + (y - this.centerY) * this.directionY;
  }

  measureDistance(x: number, y: number): number {
    return Math.abs((y - this.centerY) * this.directionX - (x - this.centerX) * this.directionY);
  }
}
