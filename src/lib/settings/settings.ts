import { z } from 'zod';

/** Each field falls back on its own, so a missing or corrupt one does not reset the others. */
export const settingsSchema = z.object({
  isProjectorMode: z.boolean().catch(false),
  isLeftHanded: z.boolean().catch(false),
  isHapticsEnabled: z.boolean().catch(true),
  completedTipIds: z.array(z.string()).catch([]),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
