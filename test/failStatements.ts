/**
 * Makes `connection` reject each statement that matches `pattern`. Returns a
 * function that removes the failure.
 */
export function failStatements(connection, pattern) {
  const { execute } = connection;
  connection.execute = (sql, parameters) =>
    pattern.test(sql)
      ? Promise.reject(new Error('SQLITE_IOERR: injected failure'))
      : execute(sql, parameters);
  return () => {
    connection.execute = execute;
  };
}
