import './services/runtimeSetup';
import 'expo-router/entry';
