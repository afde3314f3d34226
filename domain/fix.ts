import * as v from 'valibot';

export const pointSchema = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});

const measurementSchema = v.nullable(v.pipe(v.number(), v.finite(), v.minValue(0)));

export const fixSchema = v.object({
  ...pointSchema.entries,
  /** Milliseconds on the receiver's clock, which may be wrong or jump: use differences only. */
  time: v.pipe(v.number(), v.finite()),
  /** Horizontal accuracy in metres. */
  accuracy: measurementSchema,
  /** Metres per second. */
  speed: measurementSchema,
  /** Degrees clockwise from north. */
  heading: measurementSchema,
  /** True only when the platform reports a mock provider. */
  mocked: v.boolean(),
});

export type Fix = v.InferOutput<typeof fixSchema>;
