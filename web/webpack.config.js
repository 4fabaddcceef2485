import HtmlWebpackPlugin from 'html-webpack-plugin';
import TerserPlugin from 'terser-webpack-plugin';
import webpack from 'webpack';
import {ensureBundledDatabase} from '../scripts/support/BundledDatabase.js';
import {inProject} from '../scripts/support/Paths.js';
import {readServerAddress} from '../scripts/support/ServerAddress.js';
import {compileEagerly, escapeNonAscii, inlineScript} from './LaunchPlugins.js';

// These ship JSX or worklets, which only Babel turns into what a browser runs.
const NEEDS_BABEL =
  /node_modules[\\/]react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|markdown-display|fit-image)[\\/]|@react-native[\\/]assets-registry/;

const REACT = /node_modules[\\/](react|react-dom|scheduler|@react-navigation)[\\/]/;
const MOSTLY_RUN = /^(main|screens|react|libraries)\./;
const LAZY_IMPORTS = inProject('web/LazyImports.cjs');
const WORKLETS = ['react-native-worklets/plugin', {omitNativeOnlyData: true, substituteWebPlatformChecks: true}];

const babelRule = (include, envName, {plugins = [], presets}) => ({
  test: /\.js$/,
  include,
  loader: 'babel-loader',
  options: {configFile: false, envName, plugins: [WORKLETS, ...plugins], presets},
});

export default async function configure({serverAddress = process.env.DATASET_SERVER_URL}, {mode}) {
  const isDevelopment = mode === 'development';
  const address = readServerAddress(serverAddress, {isRelease: !isDevelopment, isBrowser: true});
  await ensureBundledDatabase();
  return {
    mode,
    entry: {entry: inProject('web/Entry.js')},
    devtool: isDevelopment && 'cheap-module-source-map',
    cache: {type: 'filesystem', buildDependencies: {config: [inProject('web/webpack.config.js'), LAZY_IMPORTS]}},
    // Relative addresses let the build be served from any folder.
    output: {
      path: inProject('dist'),
      publicPath: '',
      filename: '[name].[contenthash].js',
      assetModuleFilename: '[name].[contenthash][ext]',
      clean: true,
    },
    resolve: {extensions: ['.web.js', '.js', '.json'], alias: {'react-native$': 'react-native-web'}},
    module: {
      // Its loader for Node would pull in Node's own modules.
      noParse: /sql-wasm\.js$/,
      rules: [
        {test: /\.js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
        // The app's own JavaScript runs as it is written, which is smaller and faster than the preset's output.
        babelRule(inProject('js'), mode, {
          plugins: [['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}], LAZY_IMPORTS],
        }),
        babelRule(NEEDS_BABEL, mode, {
          presets: [
            ['module:@react-native/babel-preset', {disableImportExportTransform: true, enableBabelRuntime: false}],
          ],
        }),
        // The stack would otherwise run its headers, which the app does not use.
        babelRule(/@react-navigation[\\/]stack[\\/].*Header/, mode, {plugins: [LAZY_IMPORTS]}),
        // A library that takes all of React Native with require() gets each part at its first use, as on a phone.
        {
          ...babelRule(/react-native-web[\\/]dist[\\/]index\.js$/, mode, {
            plugins: [['@babel/plugin-transform-modules-commonjs', {lazy: () => true}]],
          }),
          dependency: ['commonjs', 'amd'],
        },
        {test: /\.(sqlite|wasm|ttf|svg|png)$/, type: 'asset/resource'},
      ],
    },
    plugins: [
      new webpack.NormalModuleReplacementPlugin(
        /^\.\/exports\/BackHandler$/,
        inProject('js/platform/browser/QuietBackHandler.js'),
      ),
      new webpack.IgnorePlugin({resourceRegExp: /^\.\/locale$/, contextRegExp: /moment$/}),
      ...(isDevelopment ? [] : [compileEagerly(MOSTLY_RUN), escapeNonAscii, inlineScript(/^entry\./)]),
      new HtmlWebpackPlugin({template: inProject('web/index.html')}),
      new webpack.DefinePlugin({
        __DEV__: isDevelopment,
        global: 'globalThis',
        'process.env.JEST_WORKER_ID': undefined,
        'process.env.DATASET_SERVER_URL': JSON.stringify(address),
      }),
    ],
    optimization: {
      // The browser compiles separate scripts side by side.
      splitChunks: {
        chunks: /^(main|screens)$/,
        cacheGroups: {
          react: {name: 'react', chunks: /^main$/, test: REACT, priority: 1},
          libraries: {name: 'libraries', chunks: /^main$/, test: /node_modules/},
          later: {name: 'later-libraries', chunks: /^screens$/, test: /node_modules/},
        },
      },
      minimizer: [new TerserPlugin({minify: TerserPlugin.esbuildMinify})],
    },
    performance: false,
    stats: 'errors-warnings',
  };
}
