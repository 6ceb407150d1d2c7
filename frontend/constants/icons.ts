// The Ionicons that the app ships: the filled and outline ones.
import type Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = Exclude<keyof typeof Ionicons.glyphMap, `${string}-sharp` | `logo-${string}`>;
