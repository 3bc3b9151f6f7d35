process.stdout.write(
  '\nHashpenny preview: http://localhost:8081/preview\nWith sample books: http://localhost:8081/preview?sample\n\n',
);
