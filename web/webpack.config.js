import HtmlWebpackPlugin from 'html-webpack-plugin';
import TerserPlugin from 'terser-webpack-plugin';
import webpack from 'webpack';
import {ensureBundledDatabase} from '../scripts/support/BundledDatabase.js';
import {inProject} from '../scripts/support/Paths.js';
import {readServerAddress} from '../scripts/support/ServerAddress.js';

// These ship JSX or worklets, which only Babel turns into what a browser runs.
const NEEDS_BABEL =
  /node_modules[\\/]react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|markdown-display|fit-image)[\\/]|@react-native[\\/]assets-registry/;

export default async function configure({serverAddress = process.env.DATASET_SERVER_URL}, {mode}) {
  const isDevelopment = mode === 'development';
  const address = readServerAddress(serverAddress, {isRelease: !isDevelopment, isBrowser: true});
  await ensureBundledDatabase();
  return {
    mode,
    entry: {
      database: inProject('js/platform/browser/BrowserDriver.js'),
      main: {import: inProject('index.web.js'), dependOn: 'database'},
    },
    devtool: isDevelopment && 'cheap-module-source-map',
    cache: {type: 'filesystem', buildDependencies: {config: [inProject('web/webpack.config.js')]}},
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
        {
          test: /\.js$/,
          include: [inProject('js'), NEEDS_BABEL],
          loader: 'babel-loader',
          options: {
            configFile: false,
            envName: mode,
            plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true, substituteWebPlatformChecks: true}]],
            presets: [
              ['module:@react-native/babel-preset', {disableImportExportTransform: true, enableBabelRuntime: false}],
            ],
          },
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
      new HtmlWebpackPlugin({template: inProject('web/index.html')}),
      new webpack.DefinePlugin({
        __DEV__: isDevelopment,
        global: 'globalThis',
        'process.env.JEST_WORKER_ID': undefined,
        'process.env.DATASET_SERVER_URL': JSON.stringify(address),
      }),
    ],
    optimization: {
      // Parsing is most of a launch. The browser parses separate scripts side by side, and small functions lazily.
      splitChunks: {chunks: ({name}) => name === 'main', maxSize: 800000},
      concatenateModules: false,
      minimizer: [new TerserPlugin({minify: TerserPlugin.esbuildMinify})],
    },
    performance: false,
    stats: 'errors-warnings',
  };
}
