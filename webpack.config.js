const path = require('node:path');
const zlib = require('node:zlib');
const CompressionPlugin = require('compression-webpack-plugin');
const CopyPlugin = require('copy-webpack-plugin');
const HtmlPlugin = require('html-webpack-plugin');
const CssExtractPlugin = require('mini-css-extract-plugin');
const MinimizerPlugin = require('minimizer-webpack-plugin');
const {DefinePlugin} = require('webpack');
const {InjectManifest} = require('workbox-webpack-plugin');

const COMPRESSIBLE_FILES = /\.(js|css|json|svg)$/;

// These packages publish JSX or worklets uncompiled.
const UNCOMPILED_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-css-interop',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-toast-message',
  'react-native-worklets',
].map(name => path.join(__dirname, 'node_modules', name));

const createCompressionPlugins = () => [
  new CompressionPlugin({test: COMPRESSIBLE_FILES}),
  new CompressionPlugin({
    test: COMPRESSIBLE_FILES,
    algorithm: 'brotliCompress',
    compressionOptions: {params: {[zlib.constants.BROTLI_PARAM_QUALITY]: 9}},
  }),
];

const createServiceWorkerPlugin = () =>
  new InjectManifest({
    swSrc: './service-worker.js',
    exclude: [/\.(gz|br|txt)$/],
    dontCacheBustURLsMatching: /^\/?assets\//,
    // Workbox leaves a larger file out with only a warning, and the app would not start offline.
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  });

module.exports = (_env, {mode = 'production'} = {}) => {
  const isProduction = mode === 'production';

  return {
    mode,
    context: __dirname,
    target: ['web', 'es2022'],
    entry: './index.web.js',
    output: {
      path: path.join(__dirname, 'dist/web'),
      publicPath: '/',
      filename: 'assets/[name].[contenthash:8].js',
      assetModuleFilename: 'assets/[name].[contenthash:8][ext]',
      clean: true,
    },
    devtool: false,
    cache: {
      type: 'filesystem',
      cacheDirectory: path.join(__dirname, '.cache/webpack'),
      buildDependencies: {
        config: [__filename, path.join(__dirname, 'babel.config.js')],
      },
    },
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // Libraries keep their browser code in `.web.js` files.
      extensions: ['.web.js', '.js', '.ts', '.tsx', '.json'],
    },
    module: {
      rules: [
        // React Native packages mix `require` into ES modules and omit file extensions.
        {
          test: /\.m?js$/,
          type: 'javascript/auto',
          resolve: {fullySpecified: false},
        },
        {
          test: /\.(js|tsx?)$/,
          exclude: {and: [/node_modules/], not: UNCOMPILED_PACKAGES},
          loader: 'babel-loader',
          options: {
            // In any other environment the worklets plugin adds a stack trace and a source map
            // to each worklet, which only a phone reads.
            envName: 'production',
            // Unlike webpack's cache, this one serves both modes and survives edits to this file.
            cacheDirectory: path.join(__dirname, '.cache/babel'),
            cacheCompression: false,
            babelrc: false,
            browserslistConfigFile: false,
          },
        },
        {
          test: /\.css$/,
          sideEffects: true,
          use: [CssExtractPlugin.loader, 'css-loader', 'postcss-loader'],
        },
        {test: /\.(png|svg|woff2)$/, type: 'asset/resource'},
      ],
    },
    plugins: [
      new DefinePlugin({
        __DEV__: !isProduction,
        'process.env.JEST_WORKER_ID': 'undefined',
      }),
      new HtmlPlugin({template: 'public/index.html'}),
      new CssExtractPlugin({filename: 'assets/[name].[contenthash:8].css'}),
      new CopyPlugin({
        patterns: [{from: 'public', globOptions: {ignore: ['**/index.html']}}],
      }),
      ...(isProduction
        ? [...createCompressionPlugins(), createServiceWorkerPlugin()]
        : []),
    ],
    optimization: {
      splitChunks: {
        cacheGroups: {
          // A release that changes only the app leaves this file in the browser's cache.
          libraries: {
            name: 'libraries',
            chunks: 'initial',
            test: /node_modules/,
          },
          // Every start loads the `api` chunk, which needs these modules but not the rest of `shared`.
          validation: {
            name: 'validation',
            chunks: 'async',
            minChunks: 2,
            priority: 1,
            test: /[\\/](zod|react-hook-form|@hookform|domain[\\/]src)[\\/]/,
          },
          // Without it, each lazy screen has its own copy of the components that it uses.
          shared: {
            name: 'shared',
            chunks: chunk => !chunk.canBeInitial() && chunk.name !== 'api',
            minChunks: 2,
          },
        },
      },
      minimizer: [
        new MinimizerPlugin({
          minify: MinimizerPlugin.esbuildMinify,
          minimizerOptions: {target: 'es2022', charset: 'utf8'},
        }),
      ],
    },
    performance: false,
    stats: 'minimal',
  };
};
