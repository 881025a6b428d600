const {execFileSync} = require('node:child_process');

// Metro runs the same command. Jest's transform cache cannot hold the result, which depends on every source file.
module.exports = () => {
  execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli'),
      '--no-autoprefixer',
      '--input',
      'global.css',
      '--output',
      '.cache/phone.css',
    ],
    {env: {...process.env, NATIVEWIND_OS: 'ios'}, stdio: 'pipe'},
  );
};
