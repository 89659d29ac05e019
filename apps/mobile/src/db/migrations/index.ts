import type { Migration } from '../migrate';
import { catalogTables } from './001_catalog';
import { planTables } from './002_plans';
import { sessionTables } from './003_sessions';
import { gameTables } from './004_game';
import { addCatalogRevision } from './005_catalog_revision';
import { progressionColumns } from './006_progression';
import { addRoutines } from './007_routines';
import { calendarTables } from './008_calendar';
import { addPlanFit } from './009_plan_fit';
import { heroTables } from './010_hero';
import { addScenes } from './011_scenes';
import { ownRoutineColumns } from './012_own_routines';
import { addBattles } from './013_battles';
import { measurementTables } from './014_measurements';
import { guidedColumns } from './015_guided';
import { addDistanceRecords } from './016_distance';
import { importIdentityTables } from './017_import_identity';
import { formerNameTable } from './018_former_names';
import { metBossTable } from './019_met_bosses';

/** A database's format version is how many of these it has run. Never edit a released one. */
export const migrations: readonly Migration[] = [
  catalogTables,
  planTables,
  sessionTables,
  gameTables,
  addCatalogRevision,
  progressionColumns,
  addRoutines,
  calendarTables,
  addPlanFit,
  heroTables,
  addScenes,
  ownRoutineColumns,
  addBattles,
  measurementTables,
  guidedColumns,
  addDistanceRecords,
  importIdentityTables,
  formerNameTable,
  metBossTable,
];
