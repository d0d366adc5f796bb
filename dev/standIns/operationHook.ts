/** Called at each storage or file operation of a stand-in. Throwing makes the operation fail. */
export type OperationHook = (operationName: string) => void;

export interface StandInOptions {
  onOperation?: OperationHook;
}
