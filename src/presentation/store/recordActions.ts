import { createAction } from '@reduxjs/toolkit';
import type { Interpretation } from '../../domain/entities/interpretation';

// Dispatched after storage has confirmed the change. Every slice that holds records reacts to them.
export const recordSaved = createAction<Interpretation>('records/saved');
export const recordDeleted = createAction<Interpretation>('records/deleted');
export const allRecordsDeleted = createAction('records/allDeleted');
