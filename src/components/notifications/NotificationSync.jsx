export default function NotificationSync() {
  return null;
}
