/** A setting as just read from the camera. Its loader returns undefined if it is unsupported. */
export interface Setting<Value> {
  value: Value;
  writeValue(value: Value): Promise<void>;
}
