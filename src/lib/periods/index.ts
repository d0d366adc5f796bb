export * from './historyEditing';
export * from './historyValidation';
export * from './statusChange';
export * from './usage';
