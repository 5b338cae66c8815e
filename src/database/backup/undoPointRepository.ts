import type {UndoPoint} from '../../domain/backup';
import type {SqlSession} from '../connection';
import {upsertRows} from '../statements';

const UNDO_POINT_TABLE = {
  name: 'undo_point',
  columns: ['id', 'fileName', 'restoredAt'],
} as const;

export function findUndoPoint(session: SqlSession): Promise<UndoPoint | null> {
  return session.findRow('SELECT fileName, restoredAt FROM undo_point');
}

export function saveUndoPoint(
  session: SqlSession,
  undoPoint: UndoPoint,
): Promise<void> {
  return upsertRows(session, UNDO_POINT_TABLE, 'id', [{id: 1, ...undoPoint}]);
}
