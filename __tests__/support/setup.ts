import './seedProperties';
