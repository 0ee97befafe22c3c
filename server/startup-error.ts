/** A reason not to start that the operator can fix. It is printed as one line, with no stack. */
export class StartupError extends Error {}

export function explainListenError(port: number, setting: string) {
  return (error: NodeJS.ErrnoException): never => {
    if (error.syscall !== 'listen') throw error;
    const cause = error.code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${error.code})`;
    throw new StartupError(`Port ${port} ${cause}. Set ${setting} to another port.`);
  };
}
