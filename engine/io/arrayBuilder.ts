type NumericArray = Float64Array | Float32Array | Int32Array | Uint32Array;

const INITIAL_CAPACITY = 4096;
/** An array that is filled to this share is not worth copying to free the rest. */
const MIN_FILL_RATIO = 0.9;

/** A typed array that grows. Hot loops call reserve, write to values and advance length. */
export class ArrayBuilder<Values extends NumericArray> {
  values: Values;
  length = 0;

  constructor(
    private readonly ArrayType: new (length: number) => Values,
    capacity = INITIAL_CAPACITY,
  ) {
    this.values = new ArrayType(capacity);
  }

  /** Makes room for extraCount values after length. */
  reserve(extraCount: number): void {
    const capacity = this.length + extraCount;
    if (capacity <= this.values.length) return;
    const values = new this.ArrayType(
      Math.max(capacity, this.values.length * 2),
    );
    values.set(this.values.subarray(0, this.length));
    this.values = values;
  }

  push(value: number): void {
    this.reserve(1);
    this.values[this.length++] = value;
  }

  /** Returns the values in an array of their exact length. The builder must not be used afterward. */
  finish(): Values {
    const { values, length } = this;
    const isFilled = length >= MIN_FILL_RATIO * values.length;
    return (
      isFilled ? values.subarray(0, length) : values.slice(0, length)
    ) as Values;
  }
}
