/** Holds back every COMMIT until the returned function is called. */
export function delayCommits(connection) {
  const { execute } = connection;
  let releaseCommits;
  const release = new Promise(resolve => {
    releaseCommits = resolve;
  });
  connection.execute = async (sql, parameters) => {
    if (sql === 'COMMIT') {
      await release;
    }
    return execute(sql, parameters);
  };
  return releaseCommits;
}
